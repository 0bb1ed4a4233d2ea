import { useMutation } from '@tanstack/react-query';

export const CopyButton = ({ text }) => {
  const copy = useMutation({
    mutationFn: () => navigator.clipboard.writeText(text),
  });
  return (
    <button
      className="copy"
      title="Copy"
      data-status={copy.status}
      onClick={() => copy.mutate()}
      onBlur={copy.reset}
    >
      {text}
    </button>
  );
};
