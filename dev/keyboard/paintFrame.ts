import { getCssFont } from './fonts';
import type { DrawCommand, Frame, RoundedRectCommand, TextAlignment } from './Frame';

const ICON_VIEW_BOX_SIZE = 960;
const TEXT_ALIGNMENTS: Record<TextAlignment, CanvasTextAlign> = { LEFT: 'left', CENTER: 'center', RIGHT: 'right' };

export function getCssColor(argb: number): string {
  return `rgb(${(argb >> 16) & 0xff} ${(argb >> 8) & 0xff} ${argb & 0xff} / ${(argb >>> 24) / 0xff})`;
}

function paintRoundedRect(context: CanvasRenderingContext2D, command: RoundedRectCommand): void {
  const { bounds, radius, fillColor, stroke, shadow } = command;
  context.beginPath();
  context.roundRect(bounds.left, bounds.top, bounds.width, bounds.height, radius);
  if (shadow) {
    // Shadow lengths are device pixels: the context's transform does not apply to them.
    context.shadowColor = getCssColor(shadow.color);
    context.shadowBlur = shadow.blurRadius * devicePixelRatio;
    context.shadowOffsetY = shadow.offsetY * devicePixelRatio;
  }
  context.fillStyle = getCssColor(fillColor);
  context.fill();
  context.shadowColor = 'transparent';
  if (stroke) {
    context.strokeStyle = getCssColor(stroke.color);
    context.lineWidth = stroke.width;
    context.stroke();
  }
}

function paintCommand(context: CanvasRenderingContext2D, command: DrawCommand): void {
  switch (command.type) {
    case 'roundedRect':
      paintRoundedRect(context, command);
      break;
    case 'text':
      context.font = getCssFont(command.style);
      context.textAlign = TEXT_ALIGNMENTS[command.alignment];
      context.fillStyle = getCssColor(command.color);
      context.fillText(command.text, command.x, command.baselineY);
      break;
    case 'icon': {
      const { left, top, width, height } = command.bounds;
      context.save();
      context.translate(left, top + height);
      context.scale(width / ICON_VIEW_BOX_SIZE, height / ICON_VIEW_BOX_SIZE);
      context.fillStyle = getCssColor(command.color);
      context.fill(new Path2D(command.pathData));
      context.restore();
      break;
    }
    case 'gradient': {
      const { left, top, width, height } = command.bounds;
      const [endX, endY] = command.axis === 'HORIZONTAL' ? [left + width, top] : [left, top + height];
      const gradient = context.createLinearGradient(left, top, endX, endY);
      gradient.addColorStop(0, getCssColor(command.startColor));
      gradient.addColorStop(1, getCssColor(command.endColor));
      context.fillStyle = gradient;
      context.fillRect(left, top, width, height);
      break;
    }
    case 'pushClip':
      context.save();
      context.beginPath();
      context.rect(command.bounds.left, command.bounds.top, command.bounds.width, command.bounds.height);
      context.clip();
      break;
    case 'popClip':
      context.restore();
      break;
  }
}

export function paintFrame(canvas: HTMLCanvasElement, frame: Frame): void {
  // Setting the size also clears the canvas and resets its context.
  canvas.width = Math.round(frame.widthDp * devicePixelRatio);
  canvas.height = Math.round(frame.heightDp * devicePixelRatio);
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('canvas.getContext("2d") returned null');
  context.scale(devicePixelRatio, devicePixelRatio);
  // Hinted glyph advances would differ from those that the host measures.
  context.textRendering = 'geometricPrecision';
  context.fillStyle = getCssColor(frame.backgroundColor);
  context.fillRect(0, 0, frame.widthDp, frame.heightDp);
  for (const command of frame.commands) paintCommand(context, command);
}
