import { useNavigation } from '@react-navigation/native';
import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useMember } from '@/hooks/useMember';
import { colors, radii, sizes, spacing } from '@/theme';
import { goTo } from '../common/menu/menu';
import { staffMenu } from './menu';

const OpenMore = createContext(() => {});

export function MoreButton() {
  const open = use(OpenMore);
  return useIsDesk() ? null : <IconButton label="More" icon="menu" ink="secondary" onPress={open} />;
}

/** Gives the tabs inside it the sheet that holds a phone's rarer pages. */
export function WithMoreSheet({ children }: { children: ReactNode }) {
  const { groups } = staffMenu(useMember().member.role);
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  return (
    <View style={layout.grow}>
      <OpenMore value={() => setOpen(true)}>{children}</OpenMore>
      {open && (
        <Sheet title="More" onClose={() => setOpen(false)}>
          {groups.map(({ label, items }) => (
            <Column key={label} gap="small">
              <Text variant="label" ink="secondary" role="heading" aria-level={3}>
                {label}
              </Text>
              <Row style={layout.wrap}>
                {items.map((item) => (
                  <Touchable
                    key={item.label}
                    style={styles.tile}
                    onPress={() => {
                      setOpen(false);
                      navigation.dispatch(goTo(item));
                    }}
                  >
                    <Icon name={item.icon} ink="brand" />
                    <Text variant="cardTitle">{item.label}</Text>
                  </Touchable>
                ))}
              </Row>
            </Column>
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minWidth: '48%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
});
