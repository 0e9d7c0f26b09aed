import {
  FORMULA_STROKE_WIDTH,
  LINE_HEIGHT_EM,
  measurePart,
  MIN_FIT_RATIO,
  TABLE_FONT_RATIO,
} from '../../../../frontend/components/RichText/geometry';
import classes from './RichText.module.css';

const MARK_TAGS = { bold: 'strong', italic: 'em', underline: 'u', code: 'code' };
const SCRIPT_TAGS = { sub: 'sub', super: 'sup' };

function TextRun({ node }) {
  const tags = Object.keys(MARK_TAGS)
    .filter((mark) => node[mark])
    .map((mark) => MARK_TAGS[mark]);
  if (node.script) tags.push(SCRIPT_TAGS[node.script]);
  const content = tags.reduce((children, Tag) => <Tag>{children}</Tag>, node.text);
  if (!node.href) return content;
  return (
    <a href={node.href} target="_blank" rel="noopener noreferrer">
      {content}
    </a>
  );
}

function Formula({ node }) {
  return (
    <span role="img" aria-label={node.text}>
      {node.parts.map((part, index) => {
        const { viewBox, width, descent } = measurePart(part);
        return (
          <span key={index} className={classes.formulaPart} style={{ verticalAlign: `${-descent}em` }}>
            <svg
              viewBox={viewBox}
              style={{ width: `${width}em`, minWidth: `${width * MIN_FIT_RATIO}em` }}
              aria-hidden
            >
              <path
                d={part.path}
                fill="currentColor"
                stroke="currentColor"
                strokeWidth={FORMULA_STROKE_WIDTH}
              />
            </svg>
          </span>
        );
      })}
    </span>
  );
}

function Figure({ node }) {
  const label = node.alt || 'Figure';
  if (!node.uri) return <p className={classes.missingFigure}>{label}: image not available</p>;
  return <img className={classes.figure} src={node.uri} alt={label} />;
}

function RichTextNode({ node }) {
  const children = node.children?.map((child, index) => <RichTextNode key={index} node={child} />);
  switch (node.type) {
    case 'text':
      return <TextRun node={node} />;
    case 'formula':
      return <Formula node={node} />;
    case 'figure':
      return <Figure node={node} />;
    case 'item':
      return (
        <div className={classes.item}>
          <span>{node.marker}</span>
          <p>{children}</p>
        </div>
      );
    case 'table':
      return (
        <div className={classes.tableScroller}>
          <table style={{ fontSize: `${TABLE_FONT_RATIO}em` }}>
            <tbody>{children}</tbody>
          </table>
        </div>
      );
    case 'row':
      return <tr>{children}</tr>;
    case 'cell':
      return <td colSpan={node.span}>{children}</td>;
    default:
      return <p className={node.centered ? classes.centered : undefined}>{children}</p>;
  }
}

/** Draws a node tree from the server (docs/rich-text.md). */
export default function RichText({ value, fontSize = 15 }) {
  return (
    <div className={classes.root} style={{ fontSize, lineHeight: LINE_HEIGHT_EM }}>
      {value?.map((node, index) => (
        <RichTextNode key={index} node={node} />
      ))}
    </div>
  );
}
