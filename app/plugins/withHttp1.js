const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

const KOTLIN = `    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .protocols(listOf(okhttp3.Protocol.HTTP_1_1))
        .build()
    }`;

/**
 * Keeps Android on HTTP/1.1, whatever the proxy offers. React Native sends no HTTP/2 pings, so after
 * Wi-Fi drops silently every retry would go down the same dead connection.
 */
module.exports = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: KOTLIN,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      tag: 'http1',
      comment: '    //',
    }).contents;
    return mod;
  });
