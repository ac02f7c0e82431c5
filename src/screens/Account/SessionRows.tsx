import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { useSession } from '../../libs/hooks/useSession';
import { useSyncState } from '../../libs/hooks/useSync';
import { useToast } from '../../libs/hooks/useToast';

/** Runs `endSession` and shows its outcome in a toast. */
function useSessionEnd(endSession: () => Promise<void>, doneMessage: string) {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useMutation({
    mutationFn: () => endSession(),
    onSuccess: () => showToast({ message: doneMessage }),
    onError: error => showToast({ message: getErrorMessage(error) }),
  });
}

export function PasswordRow() {
  const { t } = useTranslation('authentication');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="lock-outline"
      title={t('change.title')}
      onPress={() => navigation.navigate('PasswordChange')}
    />
  );
}

export function SignOutRow() {
  const { t } = useTranslation('account');
  const pendingEditCount = useSyncState(state => state.pendingEditCount);
  const signOut = useSessionEnd(useSession().signOut, t('signOut.done'));
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="logout"
        title={t('signOut.action')}
        onPress={() =>
          pendingEditCount > 0 ? setIsAsking(true) : signOut.mutate()
        }
      />
      <ConfirmDialog
        isVisible={isAsking}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}

interface DeletionControlProps {
  email: string;
  variant: 'row' | 'button';
}

export function DeletionControl({ email, variant }: DeletionControlProps) {
  const { t } = useTranslation('account');
  const deletion = useSessionEnd(
    useSession().deleteAccount,
    t('deletion.done'),
  );
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      {variant === 'row' ? (
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t('deletion.action')}
          onPress={() => setIsAsking(true)}
        />
      ) : (
        <Button
          variant="destructive"
          label={t('deletion.action')}
          onPress={() => setIsAsking(true)}
        />
      )}
      <ConfirmDialog
        isDestructive
        isVisible={isAsking}
        title={t('deletion.title')}
        message={t('deletion.message', { email })}
        confirmLabel={t('deletion.confirm')}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
