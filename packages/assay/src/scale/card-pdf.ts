import {
  type Color,
  LineCapStyle,
  PageSizes,
  PDFDocument,
  type PDFFont,
  type PDFPage,
  PrintScaling,
  rgb,
  StandardFonts,
} from 'pdf-lib';
import { BRAND_COLOUR, CARD_HEIGHT_MM, CARD_WIDTH_MM, type CardRect, cardInks, NAME_PLATE, RULER } from './card.ts';
import { CARD_WORDING, type CardLocale, type CardWording } from './card-wording.ts';

const POINTS_PER_MM = 72 / 25.4;
const PAGE_WIDTH_MM = 210;
const LEFT_MM = (PAGE_WIDTH_MM - CARD_WIDTH_MM) / 2;
const CARD_TOP_MM = 55;
/** The long side of an ISO/IEC 7810 ID-1 card, which checks the print when no ruler is at hand. */
const BANK_CARD_MM = 85.6;
const INK = '#1C1B1F';
const SOFT_INK = '#55525A';
const WHITE = '#FFFFFF';

interface Sheet {
  page: PDFPage;
  regular: PDFFont;
  bold: PDFFont;
}

interface TextStyle {
  sizePt: number;
  colour: string;
  isBold?: boolean;
  isCentred?: boolean;
  wrapMm?: number;
}

/** An A4 page with the scale card and how to use it. */
export async function scaleCardPdf(locale: CardLocale): Promise<Uint8Array> {
  const wording = CARD_WORDING[locale];
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(wording.title);
  pdf.setLanguage(wording.language);
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const sheet = {
    page: pdf.addPage(PageSizes.A4),
    regular: await pdf.embedFont(StandardFonts.Helvetica),
    bold: await pdf.embedFont(StandardFonts.HelveticaBold),
  };
  write(sheet, wording.title, LEFT_MM, 30, { sizePt: 28, colour: BRAND_COLOUR, isBold: true });
  write(sheet, wording.purpose, LEFT_MM, 39, { sizePt: 11.5, colour: SOFT_INK, wrapMm: CARD_WIDTH_MM });
  drawCard(sheet, wording);
  drawSteps(sheet, wording, CARD_TOP_MM + CARD_HEIGHT_MM + 18);
  return pdf.save();
}

function drawCard(sheet: Sheet, wording: CardWording): void {
  // One path for each colour, because a viewer leaves hairlines between squares that are filled one by one.
  for (const [colour, inks] of Map.groupBy(cardInks(), (ink) => ink.colour)) {
    sheet.page.drawSvgPath(inks.map(rectPath).join(' '), { ...cardFrame(sheet), color: colourOf(colour) });
  }
  sheet.page.drawSvgPath(rectPath({ x: 0, y: 0, width: CARD_WIDTH_MM, height: CARD_HEIGHT_MM }), {
    ...cardFrame(sheet),
    borderColor: colourOf('#9A979E'),
    borderWidth: 0.2,
    borderDashArray: [1.6, 1.6],
    borderLineCap: LineCapStyle.Round,
  });

  const onCard = (text: string, x: number, y: number, style: TextStyle): void => {
    write(sheet, text, LEFT_MM + x, CARD_TOP_MM + y, { isCentred: true, ...style });
  };
  for (let cm = 0; cm <= RULER.width / 10; cm++) {
    onCard(String(cm), RULER.x + cm * 10, RULER.y + RULER.height + 3.4, { sizePt: 8, colour: INK });
  }
  onCard('cm', RULER.x + RULER.width + 6, RULER.y + RULER.height + 3.4, { sizePt: 8, colour: INK });
  const bracket = `M ${RULER.x} ${RULER.y - 1} v -2.4 h ${BANK_CARD_MM} v 2.4`;
  sheet.page.drawSvgPath(bracket, { ...cardFrame(sheet), borderColor: colourOf(INK), borderWidth: 0.2 });
  onCard(wording.bankCard, RULER.x + BANK_CARD_MM / 2, RULER.y - 0.9, { sizePt: 6.5, colour: INK });

  const middle = NAME_PLATE.x + NAME_PLATE.width / 2;
  onCard(wording.title, middle, NAME_PLATE.y + 17, { sizePt: 16, colour: WHITE, isBold: true });
  onCard(wording.keepClear, middle, NAME_PLATE.y + 24, { sizePt: 8.5, colour: WHITE });
}

function drawSteps(sheet: Sheet, { columns, footnote }: CardWording, topMm: number): void {
  const columnMm = 75;
  const stepMm = 21.5;
  for (const [column, { heading, steps }] of columns.entries()) {
    const left = LEFT_MM + column * (CARD_WIDTH_MM - columnMm);
    write(sheet, heading, left, topMm, { sizePt: 14, colour: BRAND_COLOUR, isBold: true });
    for (const [index, { action, detail }] of steps.entries()) {
      const y = topMm + 10.5 + index * stepMm;
      const centre = { x: (left + 3.2) * POINTS_PER_MM, y: sheet.page.getHeight() - (y - 1.2) * POINTS_PER_MM };
      sheet.page.drawCircle({ ...centre, size: 3.2 * POINTS_PER_MM, color: colourOf(BRAND_COLOUR) });
      const number = String(column * steps.length + index + 1);
      write(sheet, number, left + 3.2, y, { sizePt: 10, colour: WHITE, isBold: true, isCentred: true });
      write(sheet, action, left + 9.5, y, { sizePt: 10.5, colour: INK, isBold: true });
      write(sheet, detail, left + 9.5, y + 5, { sizePt: 9.5, colour: SOFT_INK, wrapMm: columnMm - 9.5 });
    }
  }
  write(sheet, footnote, LEFT_MM, topMm + 14 + 3 * stepMm, { sizePt: 9, colour: SOFT_INK, wrapMm: CARD_WIDTH_MM });
}

/** `yMm` is the first baseline, down from the top of the page. */
function write({ page, regular, bold }: Sheet, text: string, xMm: number, yMm: number, style: TextStyle): void {
  const font = style.isBold ? bold : regular;
  page.drawText(text, {
    x: xMm * POINTS_PER_MM - (style.isCentred ? font.widthOfTextAtSize(text, style.sizePt) / 2 : 0),
    y: page.getHeight() - yMm * POINTS_PER_MM,
    font,
    size: style.sizePt,
    lineHeight: 1.3 * style.sizePt,
    color: colourOf(style.colour),
    maxWidth: (style.wrapMm ?? PAGE_WIDTH_MM) * POINTS_PER_MM,
  });
}

/** Makes a path's units the card's own millimetres. */
function cardFrame({ page }: Sheet): { x: number; y: number; scale: number } {
  return { x: LEFT_MM * POINTS_PER_MM, y: page.getHeight() - CARD_TOP_MM * POINTS_PER_MM, scale: POINTS_PER_MM };
}

function rectPath({ x, y, width, height }: CardRect): string {
  return `M ${x} ${y} h ${width} v ${height} h ${-width} Z`;
}

function colourOf(hex: string): Color {
  const channel = (start: number): number => Number.parseInt(hex.slice(start, start + 2), 16) / 255;
  return rgb(channel(1), channel(3), channel(5));
}
