import type { ReactElement } from 'react';
import './styles/system-dialog.css';

interface SystemDialogProps {
  title: string;
  message?: string;
  buttons: { label: string; isDestructive?: boolean; press: () => void }[];
}

/** Stands in for a dialog or sheet that the operating system draws over the app. */
export function SystemDialog({ title, message, buttons }: SystemDialogProps): ReactElement {
  return (
    <div className="system-backdrop">
      <div role="alertdialog" aria-label={title} className="system-dialog">
        <h2>{title}</h2>
        {message !== undefined && <p>{message}</p>}
        {buttons.map(({ label, isDestructive, press }) => (
          <button key={label} data-destructive={isDestructive} onClick={press}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
