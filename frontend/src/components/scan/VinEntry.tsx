import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Input } from '@/components/form/Input';
import { useBoundField } from '@/components/form/TextField';
import type { ScanForm } from './scanForm';
import { useKeyboardScanner } from './useKeyboardScanner';
import type { Scan } from './useScan';
import { VehicleDetails } from './VehicleDetails';
import { VinCamera } from './VinCamera';

interface VinEntryProps {
  form: ScanForm;
  scan: Scan;
  /** The rest of the form was on show and complete before the scan, so the Enter that ends a scan may save it. */
  enterSaves?: boolean;
  /** A warning is on show, so it takes a second Enter. */
  doubted?: boolean;
}

/** A VIN by camera, keyboard scanner or thumb, and the vehicle that it stands for. */
export function VinEntry({ form, scan, enterSaves, doubted }: VinEntryProps) {
  const { typed, empty, vin, decoding, settled } = scan;
  const inFront = useIsFocused();
  const input = useRef<TextInput>(null);
  const scannerProps = useKeyboardScanner(input, inFront, empty);
  const { field, fieldState } = useBoundField({ form, name: 'vin' });
  // A scanner sends its Enter before the VIN is decoded, so the press waits here.
  const [enter, setEnter] = useState<{ typed?: string; vin?: string; saves: boolean; repeated: boolean }>();
  const answered = useRef(enter);
  const entered = enter?.typed === typed ? enter : undefined;

  const answerEnter = useEffectEvent(() => {
    if (!entered || !settled || form.busy || answered.current === entered) return;
    answered.current = entered;
    if (entered.repeated || (entered.saves && decoding?.decoded?.checkDigitOk && !doubted)) form.submit();
  });
  useEffect(() => answerEnter(), [entered, settled, form.busy]);

  function type(text: string) {
    setEnter(enter && { ...enter, typed: undefined });
    field.onChange(text);
  }
  const error = scan.problem ?? fieldState.error?.message;
  return (
    <>
      <FieldFrame label="VIN" hint={empty ? 'Scan the barcode, or type its 17 characters' : undefined} error={error}>
        <Input
          {...scannerProps}
          ref={input}
          label="VIN"
          icon="barcode-outline"
          autoCapitalize="characters"
          autoCorrect={false}
          value={typed}
          onChangeText={type}
          blurOnSubmit={false}
          onSubmitEditing={() =>
            setEnter({ typed, vin, saves: !!enterSaves, repeated: settled || (!!vin && enter?.vin === vin) })
          }
          // Selected, so that the next scan takes its place.
          selection={entered && { start: 0, end: typed.length }}
          invalid={error !== undefined}
        />
      </FieldFrame>
      {/* Only while the field is empty, or it would read the barcode again over a correction. */}
      {inFront && empty && <VinCamera isDone={scan.wasJustDone} onVin={field.onChange} />}
      {vin && <VehicleDetails form={form} vin={vin} decoding={decoding} />}
    </>
  );
}
