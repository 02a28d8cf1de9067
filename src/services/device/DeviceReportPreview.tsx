import type { ReactNode } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ReportPreviewProps } from '../report-preview';

/** Shows HTML, since Android's WebView cannot show a PDF. The viewport tag in html scales it. */
export function DeviceReportPreview({ html, width, height }: ReportPreviewProps): ReactNode {
  return (
    <View style={{ width, height, pointerEvents: 'none' }}>
      <WebView
        source={{ html }}
        originWhitelist={['about:*']}
        javaScriptEnabled={false}
        dataDetectorTypes={['none']}
        scrollEnabled={false}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        textZoom={100}
      />
    </View>
  );
}
