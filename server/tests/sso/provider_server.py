"""An OpenID Connect provider on a loopback port, whose claims and responses a test can change."""

import json
import time
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl

from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

DISCOVERY_PATH = "/.well-known/openid-configuration"
PUBLISHED_KEY = RSAKey.generate_key(parameters={"kid": "1"})
VERIFIED_EMAIL_CLAIMS = {"sub": "subject", "email": "maya@havel.example", "email_verified": True}


class ProviderServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), ProviderHandler)
        self.issuer = f"http://127.0.0.1:{self.server_port}"
        self.signing_key = PUBLISHED_KEY
        # A claim whose value is None is omitted.
        self.id_token_claims = dict(VERIFIED_EMAIL_CLAIMS)
        self.metadata = {
            "issuer": self.issuer,
            "authorization_endpoint": f"{self.issuer}/authorize",
            "token_endpoint": f"{self.issuer}/token",
            "jwks_uri": f"{self.issuer}/jwks",
        }
        # The status and body by path. An entry for /token replaces the issued token.
        self.responses = {
            DISCOVERY_PATH: (200, self.metadata),
            "/jwks": (200, KeySet([PUBLISHED_KEY]).as_dict(private=False)),
        }
        self.nonce = None
        self.token_request = None

    def issue_token(self):
        now = int(time.time())
        claims = {"iss": self.issuer, "aud": "roadstead", "iat": now, "exp": now + 300}
        claims |= {"nonce": self.nonce, **self.id_token_claims}
        claims = {name: value for name, value in claims.items() if value is not None}
        id_token = jwt.encode({"alg": "RS256", "kid": "1"}, claims, self.signing_key)
        return {"token_type": "Bearer", "access_token": "access-token", "id_token": id_token}

    def publish_userinfo(self, claims):
        self.metadata["userinfo_endpoint"] = f"{self.issuer}/userinfo"
        self.responses["/userinfo"] = (200, claims)


class ProviderHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.send_body(*self.server.responses[self.path])

    def do_POST(self):
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode()))
        self.server.token_request = {"form": form, "authorization": self.headers["Authorization"]}
        self.send_body(*self.server.responses.get(self.path, (200, self.server.issue_token())))

    def send_body(self, status, body):
        self.send_response_only(status)
        self.end_headers()
        self.wfile.write(body if isinstance(body, bytes) else json.dumps(body).encode())
