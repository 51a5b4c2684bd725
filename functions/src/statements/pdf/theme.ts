// Lengths are in points, on a US Letter page.
export const PAGE_WIDTH = 612;
export const PAGE_HEIGHT = 792;
export const MARGIN = 48;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
/** The footer is below this. */
export const CONTENT_BOTTOM = PAGE_HEIGHT - 64;

export const COLORS = {
  brand: '#1E1B4B',
  brandAccent: '#22D3EE',
  onBrand: '#FFFFFF',
  panel: '#F0F4FF',
  rule: '#DCE2EE',
  text: '#1E293B',
  secondaryText: '#475569',
  credit: '#166534',
};

export const FONT_PATHS = {
  regular: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
  bold: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'),
};

export const TEXT_STYLES = {
  bannerTitle: { font: 'bold', size: 18, color: COLORS.onBrand },
  bannerDetail: { font: 'regular', size: 10, color: COLORS.onBrand },
  heading: { font: 'bold', size: 12, color: COLORS.brand },
  label: { font: 'bold', size: 8, color: COLORS.secondaryText },
  body: { font: 'regular', size: 9.5, color: COLORS.text },
  strong: { font: 'bold', size: 9.5, color: COLORS.text },
  credit: { font: 'regular', size: 9.5, color: COLORS.credit },
  detail: { font: 'regular', size: 8.5, color: COLORS.secondaryText },
} as const;
export type TextStyle = keyof typeof TEXT_STYLES;
