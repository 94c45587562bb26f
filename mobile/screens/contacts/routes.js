import AcceptContactScreen from './AcceptContactScreen';
import ContactsScreen from './ContactsScreen';
import RequestContactScreen from './RequestContactScreen';

export default {
  Contacts: ContactsScreen,
  RequestContact: RequestContactScreen,
  AcceptContact: AcceptContactScreen,
};
