import ManOverboardButton from '../../components/course/ManOverboardButton';
import Screen from '../../components/Screen';

/** The Nav tab's home. */
export default function NavHomeScreen() {
  return (
    <Screen title="Nav" isHome>
      <ManOverboardButton />
    </Screen>
  );
}
