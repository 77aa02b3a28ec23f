import type { ReactElement } from "react";
import { Button, Card, Field, Text } from "@/components/common";
import { useAction } from "@/hooks/use-action";
import { type GuestList, pickGuestList } from "@/services/guest-list";

interface ListSourceProps {
  pasted: string;
  onPaste: (text: string) => void;
  onPick: (list: GuestList) => void;
  disabled: boolean;
}

export function ListSource({ pasted, onPaste, onPick, disabled }: ListSourceProps): ReactElement {
  const pick = useAction(async () => {
    const list = await pickGuestList();
    if (list) onPick(list);
  });
  return (
    <>
      <Card>
        <Text variant="heading" role="heading">
          From a file
        </Text>
        <Text tone="muted">
          A seller's export or your own list, as CSV or XLSX. Tickets keep their seller's codes.
        </Text>
        <Button
          label="Choose a file"
          icon="document-outline"
          weight="outlined"
          disabled={disabled}
          onPress={() => pick.run()}
        />
      </Card>
      <Card>
        <Field
          label="Or paste names, one a line"
          placeholder={"Ana Vega +2\nSam Fox sam@example.com"}
          hint="They become invitations. Nothing is mailed."
          multiline
          autoCapitalize="words"
          autoCorrect={false}
          value={pasted}
          onChangeText={onPaste}
        />
      </Card>
    </>
  );
}
