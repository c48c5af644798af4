import { type ReactElement, useLayoutEffect, useRef } from 'react';

import type { Frame } from './Frame';
import { paintFrame } from './paintFrame';

export function FrameCanvas({ frame }: { frame: Frame }): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useLayoutEffect(() => {
    const paintCanvas = (): void => {
      if (canvasRef.current) paintFrame(canvasRef.current, frame);
    };
    paintCanvas();
    document.fonts.addEventListener('loadingdone', paintCanvas);
    return () => document.fonts.removeEventListener('loadingdone', paintCanvas);
  }, [frame]);

  return <canvas ref={canvasRef} style={{ display: 'block', width: frame.widthDp, height: frame.heightDp }} />;
}
