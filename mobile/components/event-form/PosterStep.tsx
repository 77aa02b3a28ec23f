import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { Button, Card, EmptyState, Notice } from "@/components/common";
import { useAction } from "@/hooks/use-action";
import { pickPoster } from "@/services/poster";
import { FormPoster } from "./FormPoster";
import type { EventValues } from "./values";

export function PosterStep(): ReactElement {
  const { value: shown, onChange } = useController<EventValues, "poster">({ name: "poster" }).field;
  const pick = useAction(async () => onChange((await pickPoster()) ?? shown), {
    errorInline: true,
  });

  function remove(): void {
    pick.clearError();
    onChange(null);
  }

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
          <FormPoster poster={shown} maxHeight={300} />
          {pickButton}
          <Button label="Remove" weight="plain" size="small" onPress={remove} />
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
