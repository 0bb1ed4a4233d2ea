import { useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { Button } from './Button.jsx';
import { ConfirmDialog } from './ConfirmDialog.jsx';

/** A button that asks before it calls `onConfirm`. Its children say what will happen. */
export const ConfirmButton = ({
  label,
  icon,
  doneText,
  onConfirm,
  ...dialog
}) => {
  const [isAsking, setAsking] = useState(false);
  const action = useAction(onConfirm, doneText);
  const close = () => setAsking(false);
  return (
    <>
      <Button small variant="plain" icon={icon} onClick={() => setAsking(true)}>
        {label}
      </Button>
      {isAsking && (
        <ConfirmDialog
          busy={action.isPending}
          onConfirm={() => action.mutate(undefined, { onSettled: close })}
          onClose={close}
          {...dialog}
        />
      )}
    </>
  );
};
