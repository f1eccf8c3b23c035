import { FormField } from '../../../components/TextField';
import { formatAmountInput, formatAmountRange, getCurrencySymbol, parseAmount } from '../../../utils/money';

/** A form field whose value is the typed text. Read the amount with `parseAmount`. */
export function AmountField({ studio, ...props }) {
  return (
    <FormField
      prefix={getCurrencySymbol(studio)}
      placeholder={formatAmountInput(0, studio)}
      hint={formatAmountRange(studio)}
      inputMode={studio.currencyDigits > 0 ? 'decimal' : 'numeric'}
      autoComplete="off"
      rules={{ validate: (text) => parseAmount(text, studio).error ?? true }}
      {...props}
    />
  );
}
