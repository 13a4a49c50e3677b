import { View, type ViewProps } from 'react-native';
import { AppText } from '../../components/AppText';
import { joinDetails } from '../../utils/formatters';

interface QuotationProps extends ViewProps {
  /** Who wrote `text`, and where or when. */
  source: Parameters<typeof joinDetails>[0];
  text: string;
}

export function Quotation({ source, text, ...props }: QuotationProps) {
  return (
    <View {...props}>
      <AppText variant="detail" tone="muted">
        {joinDetails(source)}
      </AppText>
      {text !== '' && <AppText isUserText>{text}</AppText>}
    </View>
  );
}
