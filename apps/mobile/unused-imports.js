// Metro bundles whatever is imported, used or not. Each row names a library's file, by its path
// under node_modules, and the imports of it that this app never reaches.

const everywhere = [
  // Messages in other languages, the schema compiler, and conversions to and from JSON.
  [/^zod\//, /\/locales\/index\.c?js$/],
  [
    /^zod\/v4\/(core\/index|classic\/external)\.js$/,
    /\/(compile|(de)?serialize|from-json-schema|json-schema-generator|in-out|deep-partial)\.js$/,
  ],
  // With this go a schema's getters for its own bounds, such as `maxLength`: use `limits`.
  [/^zod\//, /\/(json-schema-processors|to-json-schema)\.js$/],
  // Optional for gesture-handler, and our animations use React Native's own Animated.
  [/^react-native-gesture-handler\//, /^react-native-reanimated$/],
  // Optional for the router's Android toolbar, which our own header replaces.
  [/^@expo\/ui\//, /^react-native-worklets$/],
  // A 1 MB icon font for the router's native tabs on Android; our tab bar draws its own icons.
  [/^expo-router\//, /^expo-symbols$/],
  // The <Trans> components. Strings go through `t`.
  [/^react-i18next\/dist\/es\/index\.js$/, /Trans(WithoutContext)?\.js$/],
];

/** Development keeps these, since the router's error pages use some of them. */
const inWebRelease = [
  // The router requires this whole index. Our own imports are rewritten to bypass it.
  [
    /^react-native-web\/dist\/index\.js$/,
    /\/(\w+List|Touchable\w*|Button|CheckBox|Clipboard|Image(Background)?|LayoutAnimation|Modal|PanResponder|Picker|ProgressBar|Share|Switch|TextInput)$/,
  ],
  [/^react-native-web\/.*\/Animated\.js$/, /\/Animated(\w+List|Image)$/],
  // Navigators that we don't use, or import by their own path.
  [/^expo-router\/build\/exports\.js$/, /\/(Tabs|experimental-stack|standard-navigation)$/],
  [/^expo-router\/build\/views\//, /\/bottom-tabs$/],
  // In a browser the router draws its screens as plain views.
  [/^react-native-screens\/lib\/module\/index\.js$/, /^\.\/components\//],
  // The site map, which app.config.ts turns off.
  [/^expo-router\//, /\/views\/Sitemap$/],
  // React Navigation's own header and container, which ours and the router's replace.
  [
    /^expo-router\/build\/react-navigation\/elements\/index\.js$/,
    /\/(Badge|Button|Header(BackButton|Background|Button|Title)?|Label|MissingIcon|PlatformPressable)$/,
  ],
  [
    /^expo-router\/build\/react-navigation\/native\/index\.js$/,
    /\/(createStaticNavigation|NavigationContainer|ServerContainer)$/,
  ],
];

exports.isUnusedImport = (importer, name, { platform, dev }) => {
  const file = importer.replaceAll('\\', '/').split('/node_modules/').at(-1);
  return [...everywhere, ...(platform === 'web' && !dev ? inWebRelease : [])].some(
    ([from, unused]) => from.test(file) && unused.test(name),
  );
};
