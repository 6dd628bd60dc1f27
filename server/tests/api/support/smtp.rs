use std::sync::{
    Arc, Mutex,
    atomic::{AtomicBool, Ordering},
};

use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};

/// A minimal SMTP server on loopback that records the messages it accepts.
#[derive(Clone)]
pub struct SmtpListener {
    pub url: String,
    messages: Arc<Mutex<Vec<String>>>,
    is_down: Arc<AtomicBool>,
}

impl SmtpListener {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let smtp = Self {
            url,
            messages: Arc::default(),
            is_down: Arc::default(),
        };
        let server = smtp.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(server.clone().serve_connection(stream));
            }
        });
        smtp
    }

    /// While down, the listener closes every connection without a reply.
    pub fn set_down(&self, is_down: bool) {
        self.is_down.store(is_down, Ordering::SeqCst);
    }

    /// Returns the headers and the body of each message to `address`, oldest first.
    pub fn get_messages(&self, address: &str) -> Vec<String> {
        let header = format!("To: {address}\n");
        self.messages
            .lock()
            .unwrap()
            .iter()
            .filter(|message| message.contains(&header))
            .cloned()
            .collect()
    }

    /// Returns the code in the latest message to `address`.
    pub fn get_latest_code(&self, address: &str) -> String {
        let message = self.get_messages(address).pop().unwrap();
        message.split_once("\n\n").unwrap().1[..6].to_owned()
    }

    async fn serve_connection(self, stream: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        let mut reply = "220 ready\r\n";
        while !self.is_down.load(Ordering::SeqCst) {
            writer.write_all(reply.as_bytes()).await?;
            let Some(command) = lines.next_line().await? else {
                break;
            };
            if command == "DATA" {
                writer.write_all(b"354 continue\r\n").await?;
                let mut message = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    message += &(line + "\n");
                }
                self.messages.lock().unwrap().push(message);
            }
            reply = "250 ok\r\n";
        }
        Ok(())
    }
}
