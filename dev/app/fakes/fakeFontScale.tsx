import mitt from 'mitt';
import {
  type ComponentType,
  forwardRef,
  type ReactNode,
  type Ref,
  useLayoutEffect,
  useRef,
  useSyncExternalStore,
} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  useWindowDimensions,
} from 'react-native';

import type { DevControlGroup } from '../controls/devControl';
import { createStoredState } from './storedState';

const FIT_STEP_PX = 0.5;
const MIN_FITTED_FONT_SIZE_PX = 4;

type RenderText = (props: TextProps, ref: Ref<HTMLElement>) => ReactNode;

const storedFontScale = createStoredState('fontScale', 1);
const events = mitt<{ change: undefined }>();
let fontScale = storedFontScale.get();

function subscribeToFontScale(listener: () => void): () => void {
  events.on('change', listener);
  return () => events.off('change', listener);
}

function setFontScale(value: number): void {
  fontScale = value;
  storedFontScale.set(value);
  events.emit('change');
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

function scaleFont(props: TextProps, scale: number): TextProps {
  if (scale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const multiplier = Math.min(scale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

function isOverflowing(element: HTMLElement): boolean {
  const range = document.createRange();
  range.selectNodeContents(element);
  // `scrollWidth` is rounded, and a fraction of a pixel is enough to draw an ellipsis.
  const isTooWide = range.getBoundingClientRect().width > element.getBoundingClientRect().width;
  return isTooWide || element.scrollHeight > element.clientHeight + 1;
}

interface FittedTextProps extends TextProps {
  BaseText: ComponentType<TextProps & { ref: Ref<HTMLElement> }>;
}

/** Implements `adjustsFontSizeToFit`. */
function FittedText({ BaseText, ...props }: FittedTextProps): ReactNode {
  const elementRef = useRef<HTMLElement>(null);
  const { width } = useWindowDimensions();
  const { fontSize = 0 } = StyleSheet.flatten(props.style);

  useLayoutEffect(() => {
    const element = elementRef.current;
    for (let size = fontSize; element && size >= MIN_FITTED_FONT_SIZE_PX; size -= FIT_STEP_PX) {
      element.style.fontSize = `${size}px`;
      if (!isOverflowing(element)) {
        break;
      }
    }
  }, [fontSize, width, props.children]);

  return <BaseText ref={elementRef} {...props} />;
}

function isForwardRef(component: object): component is { render: RenderText } {
  return 'render' in component;
}

function addFontScaling(component: object): void {
  if (!isForwardRef(component)) {
    throw new TypeError('component must be a forwardRef component of react-native-web');
  }
  const BaseText = forwardRef(component.render);
  component.render = function ScaledText(props, ref) {
    const scale = useSyncExternalStore(subscribeToFontScale, () => fontScale);
    const scaledProps = scaleFont(props, scale);
    if (props.adjustsFontSizeToFit) {
      return <FittedText BaseText={BaseText} {...scaledProps} />;
    }
    return <BaseText ref={ref} {...scaledProps} />;
  };
}

/**
 * react-native-web reports a font scale of 1 and ignores the scaling props. This gives `Text`,
 * `TextInput` and `Dimensions` the behavior that they have on a phone. Call it before rendering.
 */
export function installFontScale(): void {
  addFontScaling(Text);
  addFontScaling(TextInput);
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });
}

export const fontScaleControls: DevControlGroup = {
  title: 'Font scale',
  controls: [
    {
      id: 'fontScale.set',
      label: 'Set',
      defaultInput: '1.3',
      run: (input) => setFontScale(Number(input)),
    },
    { id: 'fontScale.reset', label: 'Reset', run: () => setFontScale(1) },
  ],
};
