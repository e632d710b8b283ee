import type { AssignmentDetail } from '@lotkeeper/core';
import type { ComponentType } from 'react';
import { useAssignment } from '@/api/assignments';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { carName } from '@/utils/carName';
import { dotted } from '@/utils/wording';
import type { ScreenOf } from '../../routes';
import type { AboutOneStay } from '../../routes/stays';

type AssignmentScreen = ScreenOf<AboutOneStay | 'Waive'>;

export interface AssignmentFormProps {
  assignment: AssignmentDetail;
  header: { title: string; subtitle: string };
  navigation: AssignmentScreen['navigation'];
}

/** A screen whose form is about the assignment in its address. It opens from the server's newest. */
export function assignmentScreen(title: string, Form: ComponentType<AssignmentFormProps>) {
  return function AssignmentForm({ navigation, route }: AssignmentScreen) {
    return (
      <LoadedScreen title={title} source={useAssignment(route.params.id)}>
        {(assignment) => {
          const { id, spaceLabel, vehicle, description, dealerName, lotName } = assignment;
          const subtitle = dotted(spaceLabel, (vehicle ?? description) && carName(assignment), dealerName, lotName);
          return <Form key={id} assignment={assignment} header={{ title, subtitle }} navigation={navigation} />;
        }}
      </LoadedScreen>
    );
  };
}
