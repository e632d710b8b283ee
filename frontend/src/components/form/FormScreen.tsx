import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { ask } from '@/store/overlays';
import { Screen, type ScreenProps } from '@/components/ui/Screen';

interface GuardedForm {
  unsaved: boolean;
  isSaving: () => boolean;
}

export function askBeforeLosing(form: GuardedForm, leave: () => void): void {
  if (!form.unsaved || form.isSaving()) return leave();
  ask({
    title: 'Leave without saving?',
    message: 'What you entered here will be lost.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
    onConfirm: leave,
  });
}

/** A screen that asks before it throws away what was typed. */
export function FormScreen({ form, ...screen }: ScreenProps & { form: GuardedForm }) {
  const navigation = useNavigation();
  usePreventRemove(form.unsaved, ({ data }) => askBeforeLosing(form, () => navigation.dispatch(data.action)));
  return <Screen {...screen} />;
}
