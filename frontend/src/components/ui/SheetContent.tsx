import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { radii, colors, spacing } from '@/theme';
import { IconButton } from './Button';
import { Column, layout, Row } from './Layout';
import { page, useBottomRoom } from './Screen';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function SheetContent({ title, onClose, children, ...frame }: SheetProps & ViewProps) {
  return (
    <Column {...frame} style={[page.width, sheet.content, useBottomRoom()]}>
      <Row>
        <Text variant="section" role="heading" aria-level={2} style={layout.grow}>
          {title}
        </Text>
        <IconButton label="Close" icon="close" ink="secondary" onPress={onClose} />
      </Row>
      {children}
    </Column>
  );
}

export const sheet = StyleSheet.create({
  surface: { borderTopLeftRadius: radii.round, borderTopRightRadius: radii.round, backgroundColor: colors.surface },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
});
