import { isolate, type Statement } from '@lotkeeper/core';
import type { Remote } from '@/api/queries';
import { sendStatement, useStatement, useStatements } from '@/api/statements';
import { mailInWords, STATEMENT_MARKINGS } from '@/components/statements/markings';
import { PdfButton } from '@/components/statements/PdfButton';
import { StatementLines } from '@/components/statements/StatementLines';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card, Line } from '@/components/ui/Card';
import { layout, Row } from '@/components/ui/Layout';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { useAction } from '@/hooks/useAction';
import { useMember, useMoney } from '@/hooks/useMember';
import type { ScreenOf } from '../../routes';

function IssuedStatement({ statement, source }: { statement: Statement; source: Remote }) {
  const { staff } = useMember();
  const money = useMoney();
  const title = `Statement ${statement.number}`;
  const summary = useStatements({ id: statement.id }).data?.items[0];
  const withdrawnReason = statement.withdrawnReason ?? summary?.withdrawnReason;
  const send = useAction(() => sendStatement(statement.id), undefined, {
    what: `The mail of statement ${statement.number}`,
    success: `${title} is in the mail queue`,
  });

  return (
    <StatementLines
      title={title}
      statement={statement}
      source={source}
      marking={summary && STATEMENT_MARKINGS[summary.status]}
    >
      {!!withdrawnReason && (
        <Callout tone="amber" text={`Withdrawn, so do not pay from it: ${isolate(withdrawnReason)}`} />
      )}
      {summary && !withdrawnReason && (
        <Card>
          <Line strong label="Still to pay" value={money(summary.unpaid)} testID="statement-unpaid" />
          {staff && <Line label="E-mail" value={mailInWords(summary)} testID="statement-mail" />}
        </Card>
      )}
      <Row style={layout.wrap}>
        <PdfButton statement={statement} variant="filled" />
        {staff && !withdrawnReason && (
          <Button
            writes
            variant="outlined"
            icon="mail-outline"
            label={summary?.mail ? 'Send again' : 'Send'}
            busy={send.busy}
            onPress={() => send.run()}
          />
        )}
      </Row>
    </StatementLines>
  );
}

export function StatementPage({ route }: ScreenOf<'Statement'>) {
  const source = useStatement(route.params.id);
  return (
    <LoadedScreen readOnly title="Statement" source={source}>
      {(statement) => <IssuedStatement statement={statement} source={source} />}
    </LoadedScreen>
  );
}
