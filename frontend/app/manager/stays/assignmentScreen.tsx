import type { AssignmentDetail } from '@lotkeeper/core';
import type { ComponentType } from 'react';
import { useAssignment } from '@/api/assignments';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { dotted } from '@/utils/wording';
import type { ScreenOf } from '../../routes';

type AssignmentScreen = ScreenOf<'CorrectArrival' | 'Move' | 'Release' | 'Waive'>;

export interface AssignmentFormProps {
  assignment: AssignmentDetail;
  header: { title: string; subtitle: string };
  navigation: AssignmentScreen['navigation'];
}

/** A screen whose form is about the assignment in its address. */
export function assignmentScreen(title: string, Form: ComponentType<AssignmentFormProps>) {
  return function AssignmentForm({ navigation, route }: AssignmentScreen) {
    return (
      <LoadedScreen title={title} source={useAssignment(route.params.id)}>
        {(assignment) => {
          const subtitle = dotted(`Space ${assignment.spaceLabel}`, assignment.dealerName);
          return <Form assignment={assignment} header={{ title, subtitle }} navigation={navigation} />;
        }}
      </LoadedScreen>
    );
  };
}
