import type { Space } from '@lotkeeper/core';
import { useState } from 'react';
import { setCell, useLotMap } from '@/api/lots';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import type { Cell } from '@/components/map/gridGeometry';
import { MapScreen } from '@/components/map/MapScreen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/store/connection';
import { counted } from '@/utils/wording';
import type { ScreenOf } from '../../routes';

const TOOLS = [
  { value: 'space', label: 'Spaces', hint: 'Tap a cell to remove its space, or to put it back.' },
  { value: 'charger', label: 'Chargers', hint: 'Tap a space to give it a charger, or to take it away.' },
];

const nameOf = ({ row, col }: Cell) => `${row} ${col}`;

export function LotEditor({ navigation, route }: ScreenOf<'LotEditor'>) {
  const { id } = route.params;
  const map = useLotMap(id);
  const offline = useIsOffline();
  const [tool, setTool] = useState('space');
  const toggle = useAction(
    ({ row, col, space }: Cell & { space: Space | undefined }) =>
      setCell(id, row, col, {
        isSpace: tool === 'charger' || !space,
        hasCharger: tool === 'charger' && !space?.hasCharger,
      }),
    undefined,
    { what: 'The change to the lot', toggles: nameOf },
  );

  return (
    <MapScreen
      title={map.data?.lot.name ?? 'Lot editor'}
      subtitle={map.data && counted(map.data.spaces.length, 'space')}
      accessory={
        <Button writes variant="text" label="Name and size" onPress={() => navigation.navigate('LotSize', { id })} />
      }
      lotId={id}
      source={map}
      withGaps
      isHeld={(cell) => toggle.held.includes(nameOf(cell))}
      onPress={(cell) => !offline && toggle.run(cell)}
    >
      <Chips label="What a tap changes" options={TOOLS} value={tool} onChange={setTool} />
      <Text ink="secondary">{TOOLS.find(({ value }) => value === tool)?.hint} Each tap is saved at once.</Text>
    </MapScreen>
  );
}
