import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { renderWithProviders } from '../../tests/renderWithProviders';
import { calculateColumnWidths, CELL_PADDING_EM, sumNumbers } from './geometry';
import RichText from './index';
import { splitIntoWords } from './splitIntoWords';

const SCROLL_HINT = 'Swipe sideways to see the rest';
const FIGURE = { type: 'figure', alt: 'Lens', uri: 'data:image/webp;base64,AA==', width: 400, height: 200 };

const buildText = (text, marks) => ({ type: 'text', text, ...marks });
const buildParagraph = (...children) => ({ type: 'paragraph', children });
const buildPart = (size) => ({ path: 'M0 0l9-9z', width: 200, ascent: 150, descent: 40, ...size });
const buildFormula = (...sizes) => ({ type: 'formula', text: 'x²', parts: sizes.map(buildPart) });

function buildTable(...rows) {
  const buildCell = (text) => ({ type: 'cell', children: [buildParagraph(buildText(text))] });
  return { type: 'table', children: rows.map((cells) => ({ type: 'row', children: cells.map(buildCell) })) };
}

function setFontScale(fontScale) {
  act(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } }));
}

function renderAtWidth(blocks, width, props) {
  const result = renderWithProviders(<RichText value={blocks} fontSize={16} {...props} />);
  fireEvent(screen.getByTestId('rich-text'), 'layout', { nativeEvent: { layout: { width } } });
  return result;
}

const getDrawingSize = () => screen.UNSAFE_getByType(Svg).props;

beforeEach(() => setFontScale(1));

describe('RichText', () => {
  it('shows markup as text', () => {
    renderAtWidth([buildParagraph(buildText('<script>alert(1)</script>'))], 300);

    expect(screen.getByText('<script>alert(1)</script>')).toBeOnTheScreen();
  });

  it('labels a paragraph with its formulas for screen readers', () => {
    renderAtWidth([buildParagraph(buildText('Find '), buildFormula({}), buildText('.'))], 300);

    expect(screen.getByLabelText('Find x².')).toHaveProp('accessible', true);
  });

  it.each([
    { ascent: 900, descent: 10 },
    { ascent: 10, descent: 900 },
  ])('reserves the whole height of a formula of %j', (size) => {
    renderAtWidth([buildParagraph(buildText('a '), buildFormula(size))], 300);

    const box = StyleSheet.flatten(screen.getByLabelText('x²').props.style);
    expect(box.paddingTop).toBeGreaterThan(0);
    expect(box.paddingTop + getDrawingSize().height).toBeLessThan(box.height);
  });

  it('shrinks a formula that is slightly wider than the line', () => {
    renderAtWidth([buildParagraph(buildFormula({ width: 4000 }))], 300);

    expect(getDrawingSize().width).toBeCloseTo(300);
    expect(screen.queryByText(SCROLL_HINT)).toBeNull();
  });

  it('scrolls a formula that is much wider than the line', () => {
    renderAtWidth([buildParagraph(buildFormula({ width: 9000 }))], 300);

    expect(getDrawingSize().width).toBeGreaterThan(300);
    expect(screen.getByText(SCROLL_HINT)).toBeOnTheScreen();
  });

  it('scales text and formulas together with the system text size', () => {
    renderAtWidth([buildParagraph(buildText('a'), buildFormula({}))], 300);
    const initialWidth = getDrawingSize().width;

    setFontScale(1.3);

    expect(screen.getByText('a')).toHaveStyle({ fontSize: 16 * 1.3 });
    expect(getDrawingSize().width).toBeCloseTo(initialWidth * 1.3);
  });

  it('scrolls a table only when it cannot fit', () => {
    renderAtWidth([buildTable(['a', 'b']), buildTable(Array(5).fill('Electronegativity'))], 300);

    expect(screen.getAllByText(SCROLL_HINT)).toHaveLength(1);
  });

  it('opens a link in the browser', async () => {
    const { services } = renderAtWidth([buildParagraph(buildText('Notes', { href: 'https://a.test' }))], 300);

    await userEvent.press(screen.getByRole('link', { name: 'Notes' }));

    expect(services.browser.openLink).toHaveBeenCalledWith('https://a.test');
  });

  it('reports a press on a figure', async () => {
    const onFigurePress = jest.fn();
    renderAtWidth([FIGURE], 300, { onFigurePress });

    await userEvent.press(screen.getByRole('button', { name: 'Lens' }));

    expect(onFigurePress).toHaveBeenCalledWith(FIGURE);
  });

  it('describes a figure that has no image', () => {
    renderAtWidth([{ type: 'figure', alt: 'Lens' }], 300);

    expect(screen.getByText('Lens: image not available')).toBeOnTheScreen();
  });
});

describe('splitIntoWords', () => {
  it('breaks between formula parts and keeps punctuation attached', () => {
    const words = splitIntoWords([buildText('If ('), buildFormula({}, {}), buildText('),\nthen')]);

    const texts = words.map((word) => word.map((piece) => piece.text?.trim() ?? 'part').join(''));
    expect(texts).toEqual(['If', '(part', 'part),', '', 'then']);
  });

  it('does not break before punctuation that follows a space', () => {
    const words = splitIntoWords([buildFormula({}), buildText(' ? Take .5')]);

    expect(words.map((word) => word.length)).toEqual([3, 1, 1]);
  });
});

describe('calculateColumnWidths', () => {
  // The widths are sums of the glyph advances of Inter Bold.
  it.each([
    ['40000', 3.36],
    ['Momentum', 5.56],
    ['COMMON', 4.9],
  ])('leaves room for %s in the narrowest column', (word, wordWidthEm) => {
    const [width] = calculateColumnWidths(buildTable([word]), 1);

    expect(width - 2 * CELL_PADDING_EM).toBeGreaterThan(wordWidthEm);
  });

  it('fills the available width and gives longer text the wider column', () => {
    const widths = calculateColumnWidths(buildTable(['P', 'one two three four five six seven eight']), 20);

    expect(sumNumbers(widths)).toBeCloseTo(20);
    expect(widths[1]).toBeGreaterThan(widths[0]);
  });
});
