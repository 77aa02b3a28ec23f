import type { Ticket } from "@event-organizer/core";
import { type ReactElement, useState } from "react";
import { Button, type ButtonProps, QrCode, Sheet } from "@/components/common";

/** It needs no connection, so a guest at the door can photograph their ticket. */
export function QrButton({
  ticket,
  ...look
}: { ticket: Ticket } & Pick<ButtonProps, "weight" | "size" | "style">): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Button {...look} label="Show QR" onPress={() => setIsOpen(true)} />
      <Sheet open={isOpen} title={ticket.guestName} onClose={close}>
        {isOpen ? <QrCode text={ticket.code} label="The ticket's QR code" /> : null}
        <Button label="Done" weight="outlined" onPress={close} />
      </Sheet>
    </>
  );
}
