import type { Event } from "@event-organizer/core";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { Button, Card, EmptyState, Notice, Poster } from "@/components/common";
import { useAction } from "@/hooks/use-action";
import { type PickedPoster, pickPoster } from "@/services/poster";
import { useShownPoster } from "./use-shown-poster";
import type { EventValues } from "./values";

export function PosterStep({ original }: { original: Event | null }): ReactElement {
  const { getValues, setValue } = useFormContext<EventValues>();
  const shown = useShownPoster(original);
  const keep = (poster: PickedPoster | null): void =>
    setValue("poster", poster, { shouldDirty: true });
  const pick = useAction(async () => keep((await pickPoster()) ?? getValues("poster")), {
    errorInline: true,
  });

  const pickButton = (
    <Button
      label={shown ? "Choose another" : "Choose from library"}
      icon="images-outline"
      weight="outlined"
      busy={pick.isBusy}
      onPress={pick.run}
    />
  );
  return (
    <>
      {pick.error ? <Notice tone="danger" message={pick.error.message} /> : null}
      {shown ? (
        <Card>
          <Poster uri={shown.uri} aspect={shown.aspect} maxHeight={300} />
          {pickButton}
          {getValues("poster") ? (
            <Button label="Remove" weight="plain" size="small" onPress={() => keep(null)} />
          ) : null}
        </Card>
      ) : (
        <EmptyState
          icon="image-outline"
          title="Add a poster"
          message="Portrait or landscape, it is shown whole. You can also add one later."
        >
          {pickButton}
        </EmptyState>
      )}
    </>
  );
}
