import { useId, useLayoutEffect, useRef } from 'react';

/** Open for as long as it is rendered. Escape calls `onClose`, unless `keepOpen` guards typed text. */
export const Dialog = ({ title, keepOpen, onClose, children }) => {
  const titleId = useId();
  const element = useRef(null);

  // Closing before removal is what returns the focus to where it was.
  useLayoutEffect(() => {
    const dialog = element.current;
    dialog.showModal();
    return () => dialog.close();
  }, []);

  return (
    <dialog
      ref={element}
      aria-labelledby={titleId}
      onCancel={event =>
        keepOpen && event.cancelable ? event.preventDefault() : onClose()
      }
    >
      <div className="stack">
        <h2 id={titleId}>{title}</h2>
        {children}
      </div>
    </dialog>
  );
};
