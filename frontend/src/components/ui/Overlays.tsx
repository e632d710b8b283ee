import { dismissQuestion, useOverlays, type Question } from '@/store/overlays';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Row } from './Layout';
import { Notices } from './Notices';
import { Text } from './Text';

function QuestionDialog({ title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm }: Question) {
  function confirm() {
    dismissQuestion();
    onConfirm();
  }
  return (
    <Dialog title={title} onClose={dismissQuestion}>
      <Text>{message}</Text>
      <Row>
        <Button guarded grow variant="outlined" label={cancelLabel} onPress={dismissQuestion} />
        <Button guarded grow label={confirmLabel} onPress={confirm} />
      </Row>
    </Dialog>
  );
}

export function Overlays() {
  const question = useOverlays((overlays) => overlays.question);
  return (
    <>
      <Notices />
      {question && <QuestionDialog {...question} />}
    </>
  );
}
