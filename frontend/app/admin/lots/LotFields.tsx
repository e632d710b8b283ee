import { LIMITS } from '@lotkeeper/core';
import type { FieldValues, Path } from 'react-hook-form';
import { TextField, type FormHandle } from '@/components/form/TextField';
import { layout, Row } from '@/components/ui/Layout';

/** For any form that holds a lot's name, rows and columns. */
export function LotFields<Typed extends FieldValues, Clean>({ form }: { form: FormHandle<Typed, Clean> }) {
  const bind = (name: string) => ({ form, name: name as Path<Typed> });
  const hint = `1 to ${LIMITS.lotSide}`;
  return (
    <>
      <TextField {...bind('name')} kind="name" label="Lot name" />
      <Row gap="gap" style={layout.top}>
        <TextField {...bind('rows')} grow kind="count" label="Rows" hint={hint} />
        <TextField {...bind('cols')} grow kind="count" label="Columns" hint={hint} />
      </Row>
    </>
  );
}
