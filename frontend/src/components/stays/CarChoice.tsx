import { matchesSearch, type Assignment } from '@lotkeeper/core';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { SearchBox } from '@/components/form/Input';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { serverNow } from '@/services/serverClock';
import { carName, stockLabel } from '@/utils/carName';
import { day } from '@/utils/formatTime';
import { counted, dotted } from '@/utils/wording';
import { CheckRow } from './CheckRow';

interface Choice {
  stays: Assignment[];
  chosenIds: string[];
  onChange: (ids: string[]) => void;
}

const idsOf = (stays: Assignment[]) => stays.map(({ id }) => id);

/** The props of one tick box for some of the stays. */
function tickFor({ chosenIds, onChange }: Choice, some: Assignment[]) {
  const ids = new Set(idsOf(some));
  const others = chosenIds.filter((id) => !ids.has(id));
  const ticked = chosenIds.length - others.length;
  return {
    checked: ticked === ids.size || (ticked > 0 && ('mixed' as const)),
    onChange: (on: boolean) => onChange(on ? [...others, ...ids] : others),
  };
}

const detailOf = (stay: Assignment) =>
  dotted(stay.dealerName, stay.lotName, stockLabel(stay), `came ${day(Date.parse(stay.startedAt), serverNow())}`);

function CarList({ onClose, ...choice }: Choice & { onClose: () => void }) {
  const [search, setSearch] = useState('');
  const shown = choice.stays.filter((stay) =>
    matchesSearch(search, [stay.spaceLabel, carName(stay), detailOf(stay), stay.description, stay.vehicle?.vin]),
  );
  return (
    <Dialog title={`${choice.chosenIds.length} chosen`} onClose={onClose}>
      <SearchBox label="Search" value={search} onChangeText={setSearch} />
      <Row>
        <Button
          grow
          variant="text"
          label={search.trim() ? `Only these ${shown.length}` : `All ${shown.length}`}
          onPress={() => choice.onChange(idsOf(shown))}
        />
        <Button grow variant="text" label="None" onPress={() => choice.onChange([])} />
      </Row>
      <FlatList
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CheckRow
            title={dotted(item.spaceLabel, carName(item))}
            detail={detailOf(item)}
            {...tickFor(choice, [item])}
          />
        )}
        ListEmptyComponent={<Text ink="secondary">Nothing matches</Text>}
        keyboardShouldPersistTaps="handled"
      />
      <Button label="Done" onPress={onClose} />
    </Dialog>
  );
}

/** Chooses among many cars: a group with one tap, or by search, or one by one. */
export function CarChoice({ groupOf, ...choice }: Choice & { groupOf: (stay: Assignment) => string }) {
  const [listing, setListing] = useState(false);
  const groups = new Map(choice.stays.map((stay) => [groupOf(stay), [] as Assignment[]]));
  for (const stay of choice.stays) groups.get(groupOf(stay))?.push(stay);
  return (
    <Card title={`${choice.chosenIds.length} of ${counted(choice.stays.length, 'car')} chosen`}>
      {[...groups].map(([name, stays]) => (
        <CheckRow key={name} title={counted(stays.length, 'car')} detail={name} {...tickFor(choice, stays)} />
      ))}
      <Button variant="outlined" icon="search" label="Choose cars" onPress={() => setListing(true)} />
      {listing && <CarList {...choice} onClose={() => setListing(false)} />}
    </Card>
  );
}
