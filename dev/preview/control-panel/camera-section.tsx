import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Preview } from '../preview.ts';
import { simulateReturnToApp } from './simulate-return-to-app.ts';

export function CameraSection({ fakes: { camera } }: Preview): ReactElement {
  const { isAllowed, isRunning, isFaceVisible } = useStore(camera.store);

  function setAllowed(value: boolean): void {
    camera.store.setState({ isAllowed: value });
    simulateReturnToApp();
  }

  return (
    <section>
      <h2>Camera</h2>
      <p>{isRunning ? 'Running.' : 'Off. Turn on hands-free in Cook Mode.'}</p>
      <button disabled={!isRunning} onClick={() => camera.emitWink('left')}>
        Wink left
      </button>
      <button disabled={!isRunning} onClick={() => camera.emitWink('right')}>
        Wink right
      </button>
      <button disabled={!isRunning} onClick={() => camera.emitBlink()}>
        Blink
      </button>
      <button
        aria-pressed={!isFaceVisible}
        onClick={() => camera.store.setState({ isFaceVisible: !isFaceVisible })}
      >
        No face
      </button>
      <button aria-pressed={isAllowed} onClick={() => setAllowed(true)}>
        Allow camera
      </button>
      <button aria-pressed={!isAllowed} onClick={() => setAllowed(false)}>
        Deny camera
      </button>
    </section>
  );
}
