// The JSON form of the core's `render` package. Lengths are dp, drawn as CSS pixels; colors are ARGB integers.

export interface Rect {
  left: number;
  top: number;
  width: number;
  height: number;
}

export type FontName = 'SANS' | 'SANS_MEDIUM' | 'SANS_BOLD' | 'MONO' | 'MONO_BOLD' | 'EMOJI';

export interface TextStyle {
  font: FontName;
  size: number;
}

export interface RoundedRectCommand {
  type: 'roundedRect';
  bounds: Rect;
  radius: number;
  fillColor: number;
  stroke?: { color: number; width: number };
  shadow?: { color: number; blurRadius: number; offsetY: number };
}

export type TextAlignment = 'LEFT' | 'CENTER' | 'RIGHT';

export type DrawCommand =
  | RoundedRectCommand
  | {
      type: 'text';
      text: string;
      x: number;
      baselineY: number;
      style: TextStyle;
      color: number;
      alignment: TextAlignment;
    }
  | { type: 'icon'; pathData: string; bounds: Rect; color: number }
  | { type: 'gradient'; bounds: Rect; axis: 'HORIZONTAL' | 'VERTICAL'; startColor: number; endColor: number }
  | { type: 'pushClip'; bounds: Rect }
  | { type: 'popClip' };

export type NodeRole = 'KEY' | 'BUTTON' | 'TEXT' | 'HORIZONTAL_LIST' | 'VERTICAL_LIST';

export interface AccessibilityNode {
  id: string;
  role: NodeRole;
  label: string;
  state: string | null;
  bounds: Rect;
  isVisible: boolean;
  isEnabled: boolean;
  scrollContainerId: string | null;
}

export interface Frame {
  widthDp: number;
  heightDp: number;
  backgroundColor: number;
  commands: DrawCommand[];
  nodes: AccessibilityNode[];
}
