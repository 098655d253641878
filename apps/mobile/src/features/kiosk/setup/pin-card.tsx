import { useKioskPin } from "@lambkin/api";
import { Avatar, Button, Row, Rows, toast } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { PinSheet } from "./pin-sheet";

export function PinCard(): ReactElement {
  const { isSet } = useKioskPin();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Rows>
        <Row
          title={isSet ? "A PIN is set" : "No PIN yet"}
          detail="It opens the leaders' menu."
          leading={<Avatar icon="keypad-outline" tone={isSet ? "meadow" : "honey"} />}
          trailing={
            <Button
              variant="text"
              size="small"
              label={isSet ? "Change PIN" : "Set PIN"}
              onPress={() => setChoosing(true)}
            />
          }
        />
      </Rows>
      {choosing && <PinSheet onSaved={() => toast("PIN saved")} onClose={() => setChoosing(false)} />}
    </>
  );
}
