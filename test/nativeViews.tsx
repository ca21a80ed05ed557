// Stand-ins for views whose other half is native code.

jest.mock('react-native-safe-area-context', () => {
  const mock = require('react-native-safe-area-context/jest/mock').default;
  return { ...mock, useSafeAreaFrame: () => require('./window').testWindow };
});

jest.mock('react-native-localize', () => require('react-native-localize/mock'));

jest.mock('react-native-pager-view', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function PagerView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ setPage() {}, setPageWithoutAnimation() {} }));
    return <View testID="pager" {...props} />;
  }
  return { __esModule: true, default: PagerView };
});

// FlashList measures its views. These sizes let it draw a screenful.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(1000, 900),
    measureFirstChildLayout: size(1000, 900),
    measureItemLayout: size(100, 70),
  };
});

jest.mock('react-native/Libraries/Utilities/useWindowDimensions', () => ({
  __esModule: true,
  default: () => require('./window').testWindow,
}));
