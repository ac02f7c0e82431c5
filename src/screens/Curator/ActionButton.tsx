import { useState } from 'react';

import { Button, type ButtonProps } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAction, type Action } from './useAction';

interface ActionButtonProps extends Omit<ButtonProps, 'onPress'> {
  action: Action;
  /** Asks before `action` runs. */
  confirmation?: {
    title: string;
    message: string;
    confirmLabel: string;
    isDestructive?: boolean;
  };
}

export function ActionButton({
  action,
  confirmation,
  ...props
}: ActionButtonProps) {
  const { runAction, isPending } = useAction();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="text"
        isLoading={isPending}
        {...props}
        onPress={() =>
          confirmation ? setIsConfirming(true) : runAction(action)
        }
      />
      {confirmation && (
        <ConfirmDialog
          {...confirmation}
          isVisible={isConfirming}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            runAction(action);
          }}
        />
      )}
    </>
  );
}
