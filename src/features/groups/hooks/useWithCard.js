import { useNavigation } from '@react-navigation/native';
import { useCard } from '../../payments/hooks/useCard';

/** Gives a function that goes on if the member has a card, and otherwise sends them to add one. */
export const useWithCard = () => {
  const navigation = useNavigation();
  const { data: card } = useCard();
  return goOn => (card ? goOn() : navigation.navigate('Card'));
};
