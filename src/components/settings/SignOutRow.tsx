import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useStoreDispatch } from '../../store';
import { exitSession } from '../../store/thunks/exitSession';
import { ActionRow } from '../common/ActionRow';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function SignOutRow() {
  const dispatch = useStoreDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionRow
        icon={LogOut}
        tone="error"
        title="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon={LogOut}
          title="Sign out?"
          message="Saved balances are removed from this phone. You’ll need your username and password to sign in again."
          confirm={{
            label: 'Sign out',
            onPress: () => dispatch(exitSession('signedOut')),
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
