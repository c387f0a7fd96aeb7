import * as measures from '@shopify/flash-list/dist/recyclerview/utils/measureLayout.web';

// Metro gives FlashList this module in place of its own. A browser measures a hidden screen as
// empty, so a list behind another screen would lose its place and ask for page after page.

type Layout = ReturnType<typeof measures.measureParentSize>;

const lastSeen = new WeakMap<Element, Layout>();

function whenShown(view: Element, measure: () => Layout): Layout {
  const known = lastSeen.get(view);
  if (known && view.getClientRects().length === 0) return known;
  const layout = measure();
  lastSeen.set(view, layout);
  return layout;
}

export const { areDimensionsEqual, areDimensionsNotEqual, roundOffPixel } = measures;

export const measureParentSize = (view: Element): Layout =>
  whenShown(view, () => measures.measureParentSize(view));

export const measureFirstChildLayout = (child: Element, parent: Element): Layout =>
  whenShown(child, () => measures.measureFirstChildLayout(child, parent));

export const measureItemLayout = (item: Element, old?: Layout): Layout =>
  old && item.getClientRects().length === 0 ? { ...old } : measures.measureItemLayout(item, old);
