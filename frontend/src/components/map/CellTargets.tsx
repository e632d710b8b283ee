import { StyleSheet, Text } from 'react-native';
import { LABEL_STYLE, labelPadding, type CellTargetsProps } from './CellTargets.shared';

/** Bare text, since a hundred Pressables take several times as long to mount. */
export function CellTargets({ targets, size }: CellTargetsProps) {
  const box = { width: size, height: size, ...labelPadding(size) };
  return targets.map(({ key, left, top, label, description, held, onPress }) => (
    <Text
      key={key}
      role="button"
      aria-label={description}
      aria-disabled={held}
      allowFontScaling={false}
      onPress={onPress}
      style={[styles.label, box, { left, top }]}
    >
      {label}
    </Text>
  ));
}

const styles = StyleSheet.create({ label: LABEL_STYLE });
