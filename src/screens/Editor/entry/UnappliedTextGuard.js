import { useNavigation, usePreventRemove } from '@react-navigation/native';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { Dialog } from '../../../components/common/Dialog';

/** Asks before the Editor closes while `error` keeps typed text from being applied. */
export function UnappliedTextGuard({ error }) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  usePreventRemove(error !== null, ({ data }) => setPendingAction(data.action));

  if (pendingAction === null || error === null) {
    return null;
  }
  return (
    <Dialog
      icon={KeyboardIcon}
      title="Leave without your typing?"
      message={`What you typed has a mistake, so it is not saved yet. ${error.message}`}
      confirmLabel="Leave"
      isDestructive
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
