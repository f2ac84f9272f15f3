/*
 * Metro bundles every module that a library's index names. These are ones that the app never calls,
 * and each is replaced by an empty module. Before using one, take it off this list.
 */

const everywhere = {
  zod: /\/(?:locales\/index|core\/(?:compile|serialize|json-schema-generator)|classic\/(?:deserialize|from-json-schema|deep-partial))\./,
};

const onTheWeb = {
  'react-native-web':
    /\/exports\/(?:(?:Flat|Section|Virtualized)List|Button|CheckBox|ImageBackground|LayoutAnimation|PanResponder|Picker|ProgressBar|Switch|Touchable(?:Highlight|NativeFeedback|Opacity|WithoutFeedback))\/index\.|\/components\/Animated(?:FlatList|Image|SectionList|Text)\./,
  // The parsers for SVG source text and for `transform` attributes.
  'react-native-svg': /\/(?:xml|xmlTags|lib\/extract\/(?:transform|transformToRn))\.js$/,
  'expo-router': /\/build\/(?:views\/Sitemap|link\/LinkWithPreview)\./,
  '@shopify/flash-list': /\/benchmark\//,
  uuid: /\/(?:md5|sha1|v[1356-7]\w*)\.js$/,
  '@tanstack/query-core': /\/(?:hydration|streamedQuery|infiniteQueryObserver|queriesObserver)\./,
};

// Lingui compiles messages as the app runs in development only.
const inProduction = { '@lingui/message-utils': /\/compileMessage\./ };

// The web has navigators of its own. Only the router's development overlays need these.
const inWebProduction = {
  'expo-router':
    /\/build\/(?:react-navigation\/(?:bottom-tabs|elements|native-stack)|layouts\/stack-utils)\//,
};

exports.isUnused = (path, { platform, dev }) => {
  const web = platform === 'web';
  const lists = [everywhere, web && onTheWeb, !dev && inProduction, web && !dev && inWebProduction];
  return lists
    .flatMap((list) => Object.entries(list || {}))
    .some(([library, files]) => path.includes(`/node_modules/${library}/`) && files.test(path));
};
