import { type CSSProperties, type ReactElement, useEffect, useRef, useState } from 'react';

import { ControlPanel } from './ControlPanel';
import { DEV_API_READY_EVENT, type DevApi } from './devApi';

/** A phone-sized frame that runs the app, beside the controls of its fakes. */
export function Workbench(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [api, setApi] = useState<DevApi>();

  useEffect(() => {
    const connectFrame = (): void => setApi(frameRef.current?.contentWindow?.clearArcDev);
    window.addEventListener(DEV_API_READY_EVENT, connectFrame);
    return () => window.removeEventListener(DEV_API_READY_EVENT, connectFrame);
  }, []);

  return (
    <main style={styles.page}>
      <iframe ref={frameRef} title="ClearArc" src={window.location.href} style={styles.phone} />
      {api && (
        <ControlPanel
          api={api}
          onRestart={() => frameRef.current?.contentWindow?.location.replace('/')}
        />
      )}
    </main>
  );
}

const styles = {
  page: {
    display: 'flex',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    background: '#ECEFF2',
    color: '#1A2639',
    font: '14px system-ui, sans-serif',
  },
  phone: {
    flex: 'none',
    width: 390,
    height: 'min(844px, 100vh - 48px)',
    border: '10px solid #1A2639',
    borderRadius: 32,
  },
} satisfies Record<string, CSSProperties>;
