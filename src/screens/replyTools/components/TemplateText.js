import { Text } from '../../../components/Text';
import { splitTemplate } from '../templateText';

/** A template's text with its variables marked, and filled from `values` if given. */
export function TemplateText({ bodyText, values, ...props }) {
  return (
    <Text {...props}>
      {splitTemplate(bodyText, values).map(({ text, isVariable }, index) =>
        isVariable ? (
          <Text key={index} variant={props.variant} weight="semibold" color="onPrimaryContainer">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
