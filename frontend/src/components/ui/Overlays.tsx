import { StyleSheet, View } from 'react-native';
import { dismissQuestion, useOverlays, type Question } from '@/store/overlays';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { layout, roomFor, Row } from './Layout';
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
      <Row style={layout.wrap}>
        <View style={styles.answer}>
          <Button guarded variant="outlined" label={cancelLabel} onPress={dismissQuestion} />
        </View>
        <View style={styles.answer}>
          <Button guarded label={confirmLabel} onPress={confirm} />
        </View>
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

const styles = StyleSheet.create({ answer: roomFor(120) });
