import { useRef, useState } from 'react';
import { Modal, Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Layout';
import { page } from '@/components/ui/Screen';
import { CountBubble } from '@/components/ui/TabBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing, tones } from '@/theme';
import { routeOf, type Menu, type MenuGroup, type MenuItem } from './menu';
import { useMenuState } from './menuState';

interface EntryProps extends Omit<PressableProps, 'style' | 'children'> {
  label: string;
  icon: IconName;
  active: boolean;
  count?: number;
}

function Entry({ label, icon, active, count, ...touchable }: EntryProps) {
  const ink = active ? 'brand' : 'grey';
  return (
    <Touchable
      aria-label={count ? `${label}, ${count} waiting` : label}
      {...touchable}
      style={[styles.entry, active && styles.active]}
    >
      <Icon name={icon} ink={ink} />
      <Text variant="strong" ink={ink}>
        {label}
      </Text>
      {!!count && <CountBubble count={count} />}
      {touchable['aria-expanded'] !== undefined && <Icon name="chevron-down" size={14} ink={ink} />}
    </Touchable>
  );
}

interface Whereabouts {
  /** The screen on show. */
  current: string;
  onOpen: (item: MenuItem) => void;
}

function Group({ group: { label, icon, items }, current, onOpen }: { group: MenuGroup } & Whereabouts) {
  const button = useRef<View>(null);
  const [corner, setCorner] = useState<{ left: number; top: number }>();
  const close = () => setCorner(undefined);
  return (
    <View ref={button} collapsable={false}>
      <Entry
        label={label}
        icon={icon}
        active={items.some((item) => routeOf(item) === current)}
        aria-expanded={!!corner}
        onPress={() =>
          button.current?.measureInWindow((left, top, _, height) => setCorner({ left, top: top + height }))
        }
      />
      {corner && (
        <Modal transparent aria-label={label} onRequestClose={close}>
          <View style={[styles.list, corner]}>
            {items.map((item) => (
              <Entry
                key={item.label}
                label={item.label}
                icon={item.icon}
                active={routeOf(item) === current}
                onPress={() => {
                  close();
                  onOpen(item);
                }}
              />
            ))}
          </View>
          <Pressable role="button" aria-label="Close the menu" style={StyleSheet.absoluteFill} onPress={close} />
        </Modal>
      )}
    </View>
  );
}

/** At a desk, this takes the tab bar's place and stays above every screen. */
export function DeskMenu({ menu, current, onOpen }: { menu: Menu } & Whereabouts) {
  const waiting = useMenuState((state) => state.requestsWaiting);
  return (
    <View role="navigation" aria-label="Main" style={styles.bar}>
      <Row gap="tight" style={[page.width, page.wide, layout.wrap]}>
        <Row role="tablist" gap="tight" style={[layout.wrap, layout.shrink]}>
          {menu.tabs.map((item) => {
            const active = routeOf(item) === current;
            const count = routeOf(item) === 'Requests' ? waiting : 0;
            return (
              <Entry
                key={item.label}
                role="tab"
                aria-selected={active}
                label={item.label}
                icon={item.icon}
                active={active}
                count={count}
                onPress={() => onOpen(item)}
              />
            );
          })}
        </Row>
        {menu.groups.map((group) => (
          <Group key={group.label} group={group} current={current} onOpen={onOpen} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    padding: spacing.tight,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.target,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.card,
  },
  active: { backgroundColor: tones.brand.tint },
  list: {
    position: 'absolute',
    zIndex: 1,
    minWidth: 170,
    marginTop: spacing.tight,
    padding: spacing.tight,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
});
