import { webFont } from '@/theme';
import { LABEL_STYLE, labelPadding, type CellTargetsProps } from './CellTargets.shared';

const INHERITED = ['position', 'width', 'height', 'padding', 'border-radius', 'color', 'font'];
const RULE = `.cell-targets > button {
  ${INHERITED.map((property) => `${property}: inherit;`).join(' ')}
  border: 0; background: none; cursor: pointer;
}`;

/** Plain buttons that share one style. Styled one by one, as Text, they took half of the map's time to paint. */
export function CellTargets({ targets, size }: CellTargetsProps) {
  const cell = { ...LABEL_STYLE, ...labelPadding(size), width: size, height: size, fontFamily: webFont };
  return (
    <div className="cell-targets" style={{ ...cell, boxSizing: 'border-box' }}>
      <style href="cell-targets" precedence="default">
        {RULE}
      </style>
      {targets.map(({ key, left, top, label, description, held, onPress }) => (
        <button key={key} aria-label={description} aria-disabled={held} onClick={onPress} style={{ left, top }}>
          {label}
        </button>
      ))}
    </div>
  );
}
