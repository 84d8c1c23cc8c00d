import type { PointerEvent } from 'react';
import { Colors } from '../../src/constants/Colors';
import type { SignaturePadProps } from '../../src/services';

const PIXELS = { width: 700, height: 400 };

function draw({
  type,
  buttons,
  currentTarget: canvas,
  nativeEvent: { offsetX, offsetY },
}: PointerEvent<HTMLCanvasElement>) {
  if (buttons === 0) return;
  const pen = Object.assign(canvas.getContext('2d')!, {
    lineWidth: 6,
    lineCap: 'round',
    lineJoin: 'round',
    strokeStyle: Colors.text,
  });
  if (type === 'pointerdown') pen.beginPath();
  pen.lineTo((offsetX * PIXELS.width) / canvas.clientWidth, (offsetY * PIXELS.height) / canvas.clientHeight);
  pen.stroke();
}

export function BrowserSignaturePad({ onChange }: SignaturePadProps) {
  return (
    <canvas
      {...PIXELS}
      style={style}
      onPointerDown={(event) => {
        event.currentTarget.setPointerCapture(event.pointerId);
        draw(event);
      }}
      onPointerMove={draw}
      onPointerUp={({ currentTarget }) => onChange(currentTarget.toDataURL())}
    />
  );
}

const style = { width: '100%', height: '100%', touchAction: 'none' };
