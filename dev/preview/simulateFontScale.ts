import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps;
  return: Fiber;
  /** A string for a DOM element. */
  type: unknown;
}

/** react-native-web drops the scaling props, so they are read from the component that rendered element. */
function getMaxFontScale(element: Element): number {
  const [, fiber] = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  ) as [string, Fiber];
  let props: TextProps = {};
  for (
    let parent = fiber.return;
    typeof parent.type !== 'string';
    parent = parent.return
  ) {
    props = { ...parent.memoizedProps, ...props };
  }
  return props.allowFontScaling === false
    ? 1
    : (props.maxFontSizeMultiplier ?? Infinity);
}

/** Imitates a phone's text size setting, which react-native-web does not implement. */
export function simulateFontScale(fontScale: number): void {
  Object.assign(Dimensions.get('window'), { fontScale });

  function scaleTextElements(): void {
    const elements = [
      ...document.querySelectorAll<HTMLElement>(
        '[dir=auto]:not([data-scaled])',
      ),
    ];
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      element.dataset.scaled = 'true';
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }

  new MutationObserver(scaleTextElements).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
