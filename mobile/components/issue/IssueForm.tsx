import {
  type Event,
  ISSUE_ACTIONS,
  type IssueMode,
  may,
  type Ticket,
  type TicketType,
  settleTicket,
  verdictFor,
} from "@event-organizer/core";
import { obstacleToSale, type Offer } from "@event-organizer/door";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { Choice, Labelled, Page } from "@/components/common";
import { useOpenEvent } from "@/hooks/use-event";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { getDoor } from "@/stores/door";
import { CashField } from "./CashField";
import type { Completed } from "./completed";
import { ExchangeFields } from "./ExchangeFields";
import { BLANK_ISSUE, issueFormSchema, obstacleTo } from "./form";
import { GuestFields } from "./GuestFields";
import { IssueFooter } from "./IssueFooter";
import { TicketSearch } from "./TicketSearch";
import { TypeChoice } from "./TypeChoice";
import { Unanswered, UNANSWERED_WARNING } from "./Unanswered";
import { useIssue } from "./use-issue";
import { asOffered } from "./use-offers";
import { usePriceChange } from "./use-price-change";

const MODES = [
  { value: "cash", label: "Cash sale" },
  { value: "invitation", label: "Invitation" },
  { value: "exchange", label: "Exchange" },
] as const;

export interface IssueStart {
  mode: IssueMode;
  ticketTypeId?: string;
  replaced?: Ticket;
}

interface IssueFormProps {
  event: Event;
  /** At least one, unless the user may invite. */
  offers: Offer[];
  start: IssueStart;
  onIssued: (completed: Completed) => void;
  onGiveUp: () => void;
}

export function IssueForm(props: IssueFormProps): ReactElement {
  const { event, offers, start, onIssued, onGiveUp } = props;
  const entrance = useOpenEvent((open) => open.entrance);
  const modes = MODES.filter(({ value }) => may(event.role, ISSUE_ACTIONS[value]));
  const admitsNow = ({ id }: TicketType): boolean =>
    verdictFor({ ...settleTicket(null, []), ticketTypeId: id }, event, getDoor().now(), {
      entrance,
    }) === "ok";
  const types = offers.map(asOffered);

  const [chosenMode, setMode] = useState(start.mode);
  // The role can change while the form is open.
  const mode = may(event.role, ISSUE_ACTIONS[chosenMode]) ? chosenMode : "cash";
  const [replaced, setReplaced] = useState(start.replaced ?? null);
  const [sameGuest, setSameGuest] = useState(true);
  // Fixed at the start: a type that sells out must not give way to another under the seller's thumb.
  const [typeId, setTypeId] = useState(() => {
    const onSale = types.filter((type) => !obstacleTo(mode, type, event.role, null));
    const asked = types.find(({ id }) => id === start.ticketTypeId);
    return (asked ?? onSale.find(admitsNow) ?? onSale[0])?.id;
  });
  const type = types.find(({ id }) => id === typeId) ?? types[0]!;

  const isCash = mode === "cash";
  const isExchange = mode === "exchange";
  const [quantity, setQuantity] = useState(1);
  const offer = offers.find((one) => one.type.id === type.id);
  const prices = Array.from({ length: quantity }, (_, index) => offer?.prices[index] ?? 0);
  const priceMinor = prices.reduce((sum, price) => sum + price, 0);
  const terms = { mode, keepsGuest: isExchange && sameGuest, priceMinor, currency: event.currency };
  const form = useForm({
    defaultValues: BLANK_ISSUE,
    resolver: zodResolver(issueFormSchema(terms)),
  });
  const priceChange = usePriceChange(types, type);
  const action = useIssue(event, onIssued);
  const { unanswered } = action;
  // Leaving during the call discards nothing: it goes on, and a toast tells its outcome.
  useLeaveGuard(
    !action.isBusy && (form.formState.isDirty || unanswered !== null),
    unanswered
      ? UNANSWERED_WARNING
      : { title: "Discard this ticket?", message: "It has not been issued." }
  );

  function submit(checkIn: boolean): void {
    void form.handleSubmit((details) => {
      const issue = {
        ...details,
        eventId: event.id,
        ticketTypeId: type.id,
        mode,
        replacesTicketId: isExchange ? replaced?.id : null,
      };
      action.run({ issue, prices, checkIn });
    })();
  }

  /** An error is about the choices that were sent, so another choice ends it. */
  function choosing<Value>(set: (value: Value) => void): (value: Value) => void {
    return (value) => {
      action.clearError();
      set(value);
    };
  }

  function replace(ticket: Ticket): void {
    setReplaced(ticket);
    setTypeId(ticket.ticketTypeId);
  }

  if (unanswered) {
    return (
      <Page>
        <Unanswered
          isRetrying={action.isBusy}
          onRetry={() => action.run(unanswered)}
          onGiveUp={onGiveUp}
        />
      </Page>
    );
  }

  const isSearching = isExchange && !replaced;
  const footer = isSearching ? null : (
    <IssueFooter
      terms={terms}
      obstacle={
        obstacleTo(mode, type, event.role, replaced) ??
        (isCash ? obstacleToSale(offer, prices) : null)
      }
      priceChange={isCash ? priceChange : null}
      admitsNow={admitsNow(type)}
      action={action}
      onSubmit={submit}
    />
  );
  return (
    <FormProvider {...form}>
      <Page footer={footer}>
        {modes.length > 1 ? (
          <Choice
            label="Kind of ticket"
            options={modes}
            value={mode}
            onChange={choosing(setMode)}
          />
        ) : null}
        {isExchange && replaced ? (
          <ExchangeFields
            event={event}
            replaced={replaced}
            keepsGuest={sameGuest}
            onKeepsGuest={choosing(setSameGuest)}
            onClear={() => setReplaced(null)}
          />
        ) : null}
        {isSearching ? (
          <TicketSearch event={event} onChoose={choosing(replace)} />
        ) : (
          <>
            <Labelled label="Ticket type">
              <TypeChoice
                types={types}
                value={type.id}
                showsPrice={isCash}
                onChange={choosing(setTypeId)}
              />
            </Labelled>
            {isCash ? (
              <CashField
                terms={terms}
                quantity={quantity}
                most={Math.min(offer?.left ?? 0, offer?.prices.length ?? 0)}
                onQuantity={choosing(setQuantity)}
              />
            ) : null}
            {terms.keepsGuest ? null : <GuestFields needsName={!isCash} />}
          </>
        )}
      </Page>
    </FormProvider>
  );
}
