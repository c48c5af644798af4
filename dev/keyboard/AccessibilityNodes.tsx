import type { AriaRole, ReactElement } from 'react';

import type { AccessibilityNode, NodeRole } from './Frame';

const ARIA_ROLES: Record<NodeRole, AriaRole> = {
  KEY: 'button',
  BUTTON: 'button',
  TEXT: 'note',
  HORIZONTAL_LIST: 'group',
  VERTICAL_LIST: 'group',
};

/** One empty element over each node of a frame, so that assistive technology and tests can find keys. */
export function AccessibilityNodes({ nodes }: { nodes: AccessibilityNode[] }): ReactElement[] {
  return nodes.map((node) => (
    <div
      key={node.id}
      className="keyboard-node"
      style={node.bounds}
      hidden={!node.isVisible}
      role={ARIA_ROLES[node.role]}
      aria-label={node.label}
      aria-description={node.state ?? undefined}
      aria-disabled={!node.isEnabled}
      data-node-id={node.id}
      data-scroll-container-id={node.scrollContainerId}
    />
  ));
}
