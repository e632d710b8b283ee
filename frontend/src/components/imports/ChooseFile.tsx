import { addDays, FILE_TOO_LARGE, IMPORT_LIMITS } from '@lotkeeper/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SaveFileButton } from '@/components/files/SaveFileButton';
import { TimeZoneNotice } from '@/components/people/TimeZoneNotice';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { files } from '@/services/files';
import type { ChosenFile } from '@/services/files.types';
import { radii, spacing, tones } from '@/theme';
import { newId } from '@/utils/newId';
import type { LoadedFile } from './useImportDraft';

const exampleOn = (today: string) => ({
  name: 'example-cars.csv',
  mimeType: 'text/csv',
  content: [
    '\uFEFFDealer,Date in,Date out,Space,VIN,Year,Make,Model,Stock number',
    `Harbor Motors,${addDays(today, -40)} 09:18,,,1HGCM82633A004352,2003,Honda,Accord,H-42`,
    `Harbor Motors,${addDays(today, -9)},,,,2015,Toyota,Camry,H-43`,
    `Eastside Auto,${addDays(today, -2)},,,,1972,Ford,Bronco,\r\n`,
  ].join('\r\n'),
});

function Advice({ icon, title, children }: { icon: IconName; title: string; children: string }) {
  return (
    <Row gap="gap" style={[layout.top, styles.advice]}>
      <Icon name={icon} ink="brand" />
      <Column gap="tight" grow>
        <Text variant="cardTitle">{title}</Text>
        <Text>{children}</Text>
      </Column>
    </Row>
  );
}

export function ChooseFile({ onLoad }: { onLoad: (file: LoadedFile) => void }) {
  const [problem, setProblem] = useState<string>();
  const today = useToday();
  const focused = useIsFocused();

  async function load(choosing: ChosenFile | Promise<ChosenFile | null>) {
    try {
      const chosen = await choosing;
      if (!chosen) return;
      if (chosen.bytes > IMPORT_LIMITS.fileBytes) return setProblem(FILE_TOO_LARGE);
      onLoad({ id: newId(), fileName: chosen.name, content: await chosen.readBase64() });
    } catch {
      setProblem('This file could not be opened. Save a copy on this device, and choose that');
    }
  }
  const loadDropped = useEffectEvent(load);
  useEffect(() => (focused ? files.onDrop?.((file) => void loadDropped(file)) : undefined), [focused]);

  return (
    <>
      <TimeZoneNotice />
      <Advice icon="document-text-outline" title="Your own list, as it is">
        Excel (.xlsx) or CSV, with a car a row: up to 10,000 rows and 5 MB. You read a preview before anything is saved.
      </Advice>
      <Advice icon="grid-outline" title="Two columns are enough">
        The dealer and the date in. Date out, lot, space, VIN, year, make, model and stock number are used if they are
        there.
      </Advice>
      <Callout text={problem} />
      <Button writes icon="cloud-upload-outline" label="Choose a file" onPress={() => void load(files.pick())} />
      {files.onDrop && (
        <Text ink="secondary" style={layout.centredText}>
          or drop it on this page
        </Text>
      )}
      <SaveFileButton variant="text" label="Get an example file" save={() => files.save(exampleOn(today))} />
    </>
  );
}

const styles = StyleSheet.create({
  advice: { padding: spacing.gutter, borderRadius: radii.card, backgroundColor: tones.brand.tint },
});
