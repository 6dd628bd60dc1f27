import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '#root [dir], [role=dialog] [dir], input, textarea';
const SCALED_ATTRIBUTE = 'data-font-scaled';
const SHRINK_STEP = 0.05;

/** The part of React's internal node that leads to the props of the components around an element. */
interface Fiber {
  memoizedProps: TextProps;
  return: Fiber | null;
}

/** react-native-web drops the font scaling props, so they are read from the `Text` that rendered `element`. */
function readTextProps(element: HTMLElement): TextProps {
  const [, hostFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ??
    [];
  let fiber = (hostFiber as Fiber | undefined)?.return;
  // A context provider, whose only other prop is `children`, may lie between the two.
  while (fiber && !('style' in fiber.memoizedProps)) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps ?? {};
}

function scaleText(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  for (const element of elements) {
    element.removeAttribute(SCALED_ATTRIBUTE);
  }
  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, props: readTextProps(element) };
  });

  for (const { element, fontSize, lineHeight, props } of measurements) {
    if (props.allowFontScaling === false) {
      continue;
    }
    let scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
    element.setAttribute(SCALED_ATTRIBUTE, '');
    element.style.setProperty('--font-size', fontSize);
    element.style.setProperty('--line-height', lineHeight);
    do {
      element.style.setProperty('--font-scale', String(scale));
      scale -= SHRINK_STEP;
    } while (
      props.adjustsFontSizeToFit &&
      scale > 0 &&
      element.scrollWidth > element.clientWidth
    );
  }
}

/**
 * Simulates the phone's text size setting: `useWindowDimensions` reports `fontScale`, and each text
 * grows by it, within its `maxFontSizeMultiplier`. Call it before the app renders.
 */
export function simulateFontScale(fontScale: number): void {
  function applyFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
    scaleText(fontScale);
  }

  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
  new MutationObserver(applyFontScale).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
