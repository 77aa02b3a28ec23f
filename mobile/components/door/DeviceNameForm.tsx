import { unnamedDoor } from "@event-organizer/core";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { Button, Card, Field } from "@/components/common";
import { getDoor, useDoorState } from "@/stores/door";
import { showToast } from "@/stores/toast";

export function DeviceNameForm(): ReactElement {
  const saved = useDoorState((state) => state.deviceName) ?? "";
  const deviceId = useDoorState((state) => state.deviceId);
  const [name, setName] = useState(saved);
  const save = useMutation({
    mutationFn: () => getDoor().nameDevice(name),
    onSuccess: () => showToast("Name saved"),
  });
  return (
    <Card>
      <Field
        label="This phone's name"
        placeholder="Such as North gate"
        hint={`The other doors see this phone as ${saved || unnamedDoor(deviceId)}.`}
        error={save.error?.message}
        value={name}
        onChangeText={setName}
        enterKeyHint="done"
        onSubmitEditing={() => save.mutate()}
      />
      <Button
        label="Save name"
        disabled={["", saved].includes(name.trim())}
        busy={save.isPending}
        onPress={save.mutate}
      />
    </Card>
  );
}
