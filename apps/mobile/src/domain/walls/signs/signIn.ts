import { type Signs, wholly } from './signs';

export const SIGN_IN: Signs = {
  names: wholly(
    /(?:please |user |member |account |customer |secure )?(?:sign|log)[ -]?(?:in|on)(?: page| required)?/,
    /(?:please )?(?:sign|log)[ -]?(?:in|on) ?(?:to|with|or|and|\/) .{1,40}|log ?into .{1,30}/,
    /(?:sign up|register|join) or (?:sign|log) ?in|single sign.on|(?:authentication|authorization|subscription) required/,
    /sign up|create (?:an|your) account|members only|(?:this (?:page|site|content) is )?password.protected|central authentication service/,
    /anmeld(?:en|ung)(?: erforderlich)?|einloggen|(?:se )?connecter|connexion|identifiez-vous|connectez-vous/,
    /inici(?:ar|a|o de) sesión|acceder|accedi|entrar|iniciar sessão|fazer login|inloggen|aanmelden/,
    /zaloguj się|logowanie|logga in|logg inn|log ind|giriş yap|вход|войти|авторизация/,
    /登录|登入|ログイン|サインイン|로그인|تسجيل الدخول/,
    /subscribe to (?:read|continue).{0,20}|subscribers only|restricted (?:access|content)/,
    /přihlášení|bejelentkezés|autentificare|kirjaudu(?: sisään)?|σύνδεση|вхід|đăng nhập|masuk|เข้าสู่ระบบ|התחברות/
  ),
  sayings: [
    /(?:sign|log) ?in (?:or [a-z ]{1,24} )?to (?:continue|view|see|read|access|proceed|your account)/,
    /(?:must|need to|have to) (?:be (?:logged|signed) in|(?:log|sign) ?in) (?:first|before|to (?!post|comment|leave|reply))/,
    /(?:available|accessible|visible) (?:only )?(?:to|for) (?:registered|logged.in|members|subscribers)|subscribe to continue/,
    /this (?:content|page|post|site) is (?:password.protected|private)/,
    /melden sie sich an, um|müssen (?:sich anmelden|angemeldet sein)|(?:connectez-vous|vous connecter|être connecté) pour/,
    /inici(?:a|e|ar) sesión para|accedi per|(?:faça|fazer) login para|log in om|zaloguj się, aby/,
    /войдите, чтобы|необходимо (?:войти|авторизоваться)|请先?登录|登录后|ログインが必要|ログインしてください|로그인이 필요/,
    /(?:article|story|content|page) is (?:only |reserved |exclusively )?for (?:our |paid |paying )?(?:subscribers|members)/,
    /you are not (?:logged|signed) in,? or|(?:register|create a free account|sign up) to (?:continue|keep) reading/,
    /réservée? (?:aux|à nos) (?:abonnés|membres)|(?:nur|exklusiv) für (?:abonnenten|mitglieder|registrierte)/,
    /(?:exclusivo|s[oó]lo) para (?:suscriptores|assinantes)|riservato agli abbonati|alleen voor abonnees|会員限定/,
  ],
  places: wholly(
    /(?:wp-|service|user_?)?(?:log|sign)[-_]?(?:in|on)|sso|saml2?|idp|cas|auth(?:wall|orize|enticate)?|oauth2?/
  ),
};
