import { StyleSheet } from 'react-native';
import { radii, spacing, tones, type Tone } from '@/theme';
import { Icon } from './Icon';
import { layout, Row } from './Layout';
import { Text } from './Text';

/** A refusal, a warning or a confirmation, announced as it appears. */
export function Callout({ tone = 'red', text, testID }: { tone?: Tone; text: string | undefined; testID?: string }) {
  if (!text) return null;
  return (
    <Row role="alert" testID={testID} style={[layout.top, styles.callout, { backgroundColor: tones[tone].tint }]}>
      <Icon name={tone === 'green' ? 'checkmark-circle' : 'alert-circle'} ink={tone} />
      <Text ink={tone} style={layout.grow}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ callout: { padding: spacing.gap, borderRadius: radii.card } });
